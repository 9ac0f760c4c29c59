// One file an area. Its name begins its keys, as in `t('common.back')`.
export { common } from './common';
export { kit } from './kit';
export { accounts } from './accounts';
export { editor } from './editor';
export { profiles } from './profiles';
export { questions } from './questions';
export { practice } from './practice';
