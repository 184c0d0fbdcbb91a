import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { buildAlertAction } from '../navigation/alertLinks';
import { registerDevice } from '../services/alertsApi';
import { alertKeys } from './useAlerts';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';
import { useIsSignedIn, useUserKey } from './useSession';

const DEVICE_TOKEN_KEY = ['deviceToken'];

function useDeviceToken(isEnabled) {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => pushGateway.onTokenChange((token) => queryClient.setQueryData(DEVICE_TOKEN_KEY, token)),
    [pushGateway, queryClient],
  );

  const { data } = useQuery({
    queryKey: DEVICE_TOKEN_KEY,
    queryFn: () => pushGateway.getToken(),
    enabled: isEnabled,
    staleTime: Infinity,
  });
  return data;
}

function useDeviceRegistration() {
  const isSignedIn = useIsSignedIn();
  const canReceive = usePushPermission() === 'granted' && isSignedIn;
  const deviceToken = useDeviceToken(canReceive);

  // Registration is idempotent. As a query, it runs once per start, session and token, and a
  // failure is retried on reconnecting and on a return to the app.
  useQuery({
    queryKey: useUserKey(['device', deviceToken]),
    queryFn: () => registerDevice(deviceToken).then(() => deviceToken),
    enabled: canReceive && Boolean(deviceToken),
    staleTime: Infinity,
  });
}

/** Registers this device, reloads the Alerts tab when a push arrives, and opens a tapped push. */
export function usePushNotifications() {
  const { pushGateway } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const alertsKey = useUserKey(alertKeys.all);
  useDeviceRegistration();

  const reloadAlerts = useEffectEvent(() => queryClient.invalidateQueries({ queryKey: alertsKey }));

  const openPush = useEffectEvent(({ url }) => {
    const action = buildAlertAction(url);
    if (action) navigation.dispatch(action);
  });

  useEffect(() => pushGateway.onReceive(() => reloadAlerts()), [pushGateway]);
  useEffect(() => pushGateway.onOpen((push) => openPush(push)), [pushGateway]);
}
