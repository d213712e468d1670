import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import LongList from '../../components/LongList';

const listOf = (letters) => (
  <LongList
    data={[...letters]}
    keyExtractor={(letter) => letter}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

const layoutHandlerOf = (element) => element.props.onLayout ?? layoutHandlerOf(element.parent);

test('a row’s layout may arrive after a search has shortened the list', () => {
  render(listOf('abcde'));
  const onLayout = layoutHandlerOf(screen.getByText('e'));
  screen.rerender(listOf('ab'));
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
  expect(screen.getAllByText(/\w/)).toHaveLength(2);
});
