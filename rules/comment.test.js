import assert from 'node:assert/strict'
import { test } from 'node:test'
import { commentBody, commentLength, MAX_COMMENT_LENGTH } from './comment.js'

const isValid = text => commentBody.safeParse(text).success

test('4,000 characters make a comment and 4,001 do not, whatever their size in memory', () => {
  for (const character of ['a', 'ש', '🎧']) {
    assert.ok(isValid(character.repeat(MAX_COMMENT_LENGTH)))
    assert.ok(!isValid(character.repeat(MAX_COMMENT_LENGTH + 1)))
  }
})

test('white space is not a comment, and is not counted around one', () => {
  for (const blank of ['', '   ', '\n\t', '\u00a0\u3000']) assert.ok(!isValid(blank))
  assert.equal(commentLength('  two\nlines \n'), 9)
  assert.equal(commentBody.parse('  two\nlines \n'), 'two\nlines')
})

test('characters that draw nothing are not a comment, and stay in one that has others', () => {
  for (const blank of ['\u200b\u200b', ' \u200c\u200d\n\u2060', '\u200e\u00ad\ufe0f', '\u3164', '\u2800', '\u0000', '\u{e0020}']) {
    assert.equal(commentBody.safeParse(blank).error?.issues[0].message, 'Write a comment first.')
  }
  assert.equal(commentBody.parse('👩\u200d🎤'), '👩\u200d🎤')
})
