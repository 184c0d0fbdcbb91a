import { getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';

const parsePath = (path) => getStateFromPath(path, linking.config);
const getAction = (path) => linking.getActionFromState(parsePath(path), linking.config);

describe('linking', () => {
  it.each([
    ['/deals/deal-1', { name: 'DealDetail', params: { id: 'deal-1' } }],
    ['/products/product-1', { name: 'ProductPrice', params: { id: 'product-1' } }],
    ['/tags/%EC%95%A0%ED%94%8C', { name: 'TagResults', params: { tag: '애플' } }],
    ['/calculator', { name: 'Calculator' }],
    ['/sign-in', { name: 'SignIn' }],
  ])('opens %s above the tabs', (path, expectedRoute) => {
    expect(parsePath(path).routes).toMatchObject([{ name: 'Tabs' }, expectedRoute]);
  });

  it('has no link to the in-app browser', () => {
    expect(parsePath('/Browser?url=https://other.example')).toBeUndefined();
  });

  it('pushes a linked deal, so that an open deal stays beneath it', () => {
    expect(getAction('/deals/deal-2')).toEqual({
      type: 'PUSH',
      payload: { name: 'DealDetail', params: { id: 'deal-2' } },
    });
  });

  it('pops back to the tabs for a link to a tab', () => {
    expect(getAction('/codes').payload).toMatchObject({ name: 'Tabs', pop: true });
  });
});
