import type { Passage } from './passages';
import { messageOf, type Finding, type MarkupRule } from './rule';
import { drawable } from './rules/drawable';
import { equations } from './rules/equations';
import { wording } from './rules/wording';

/** A wrong option, or a line that a lesson strikes out, may be unbalanced on purpose. */
function rulesFor({ at }: Passage): MarkupRule[] {
  // A lesson's own check draws its lines, at the size of the frame.
  return [
    wording,
    ...(at.includes('lessons') ? [] : [drawable]),
    ...(at.includes('wrong') ? [] : [equations]),
  ];
}

/** `written` is the text before any values were put into it. */
export function checkPassages(passages: Passage[], written?: string): Finding[] {
  return passages.flatMap((passage) => {
    const { at, markup } = passage;
    try {
      const messages = rulesFor(passage).flatMap((rule) => rule(markup, written ?? markup));
      return [...new Set(messages)].map((message) => ({ at, message }));
    } catch (error) {
      return [{ at, message: `A figure block here is not YAML. ${messageOf(error)}` }];
    }
  });
}
