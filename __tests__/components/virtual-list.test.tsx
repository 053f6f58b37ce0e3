import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '@/components/ui/virtual-list';

import { advanceTime } from '../support/render-app';

function createList(names: string[]) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it('ignores the late layout event of a row that was removed', async () => {
  render(createList(['Abismo', 'El Faro', 'Tramontana']));
  await advanceTime(100);
  const handleLayout = getLayoutHandler('Tramontana');

  screen.rerender(createList(['Abismo']));
  await advanceTime(100);

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 390, height: 100 } } }),
  ).not.toThrow();
});
