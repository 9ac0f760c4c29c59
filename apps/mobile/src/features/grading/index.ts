export { Queue } from './Queue';
export { ScriptMarking } from './ScriptMarking';
export { useScript } from './use-script';
