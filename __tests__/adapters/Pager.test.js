import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { FakePager } from '../../dev/fakes/Pager.js';
import { Pager } from '../../src/adapters/Pager.js';

const buildPager = (pageIndex, Component = Pager) => (
  <Component pageIndex={pageIndex}>
    <Text>Cycle</Text>
    <Text>Grace time</Text>
  </Component>
);

const getPagerProps = () => screen.UNSAFE_getByType(PagerView).props;

test.each([
  ['the adapter', Pager],
  ['the stand-in', FakePager],
])('%s exposes only the current page to screen readers', (_, Component) => {
  render(buildPager(0, Component));
  expect(screen.queryByText('Grace time')).toBeNull();
  screen.rerender(buildPager(1, Component));
  expect(screen.queryByText('Cycle')).toBeNull();
  expect(screen.getByText('Grace time')).toBeOnTheScreen();
});

test('changes page with pageIndex and not by swiping', () => {
  render(buildPager(0));
  const setPage = jest.spyOn(getPagerProps().ref.current, 'setPage');
  screen.rerender(buildPager(1));
  expect(setPage).toHaveBeenCalledWith(1);
  expect(getPagerProps().scrollEnabled).toBe(false);
});
