import LEXICON from '../speech/lexicon.json' with { type: 'json' };

// Raise it when a change to the painting, the pacing or the speech should remake cached videos.
const REVISION = 1;

/** All that shapes a video besides its script and the voice. */
export const RENDERER_VERSION = [REVISION, LEXICON];
