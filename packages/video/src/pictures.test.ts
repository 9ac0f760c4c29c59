import { loadImage } from '@napi-rs/canvas';
import { loadLibrary, sampleQuestions } from '@study/content';
import { expect, test } from 'vitest';
import { drawContactSheet } from './pictures';
import { SHORT_LESSON } from './test';

test('a contact sheet has a row for every four frames, and the questions below them', async () => {
  const topic = loadLibrary().topics.open('maths/algebra/quadratics-by-factorising').data;
  const questions = sampleQuestions(topic, 4, 1);
  expect(new Set(questions.map(({ difficulty }) => difficulty)).size).toBeGreaterThan(1);

  const one = await loadImage(drawContactSheet([SHORT_LESSON], []));
  const two = await loadImage(drawContactSheet([SHORT_LESSON, SHORT_LESSON], []));
  const asked = await loadImage(drawContactSheet([SHORT_LESSON], questions));
  expect(Math.round(two.height / one.height)).toBe(2);
  expect(asked.height).toBeGreaterThan(one.height);
}, 30_000);
