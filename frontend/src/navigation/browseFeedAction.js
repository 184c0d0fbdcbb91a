import { StackActions } from '@react-navigation/native';
import { feedStrings } from '../constants/strings/feed';
import { navigationRef } from './navigationRef';

/** The `action` of an empty state that leads to the feed, from any screen. */
export const browseFeedAction = {
  label: feedStrings.browse,
  onPress: () => navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' })),
};
