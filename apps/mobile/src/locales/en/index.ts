// One file an area. Its name begins its keys, as in `t('common.back')`.
export { accounts } from './accounts';
export { analytics } from './analytics';
export { common } from './common';
export { editor } from './editor';
export { examPlan } from './exam-plan';
export { grading } from './grading';
export { home } from './home';
export { kit } from './kit';
export { player } from './player';
export { practice } from './practice';
export { profiles } from './profiles';
export { questions } from './questions';
export { subjects } from './subjects';
export { mocks } from './mocks';
export { photos } from './photos';
export { topic } from './topic';
