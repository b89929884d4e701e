import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { SearchResultList } from '../../src/components/layout/SearchResultList';

function getRowTexts() {
  return screen
    .queryAllByRole('text')
    .map((row) => row.props.children)
    .join('');
}

/** Each letter is one result. Returns the distinct states of the list during the update. */
function recordUpdate(oldLetters, newLetters, { isSearchFocused }) {
  const states = new Set();
  const createList = (letters, onRender) => (
    <Profiler id="list" onRender={onRender}>
      <SearchResultList
        results={[...letters]}
        isSearchFocused={isSearchFocused}
        renderRow={(letter) => <Text>{letter}</Text>}
      />
    </Profiler>
  );
  render(createList(oldLetters, () => {}));
  screen.rerender(createList(newLetters, () => states.add(getRowTexts())));
  return [...states];
}

test('updates the rows above the keyboard first while the user types', () => {
  expect(recordUpdate('abcde', 'ABCDE', { isSearchFocused: true })).toEqual(['ABCde', 'ABCDE']);
});

test('updates all rows together while nobody types', () => {
  expect(recordUpdate('abcde', 'ABCDE', { isSearchFocused: false })).toEqual(['ABCDE']);
});

test.each([
  ['fewer', 'abcde', 'A'],
  ['more', 'a', 'ABCDE'],
])('ends with exactly the new results if they are %s', (_, oldLetters, newLetters) => {
  expect(recordUpdate(oldLetters, newLetters, { isSearchFocused: true }).at(-1)).toBe(newLetters);
});
