import { useMutation } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';
import { requestCode } from '../services/accountsApi';

/** Mails one-time codes. `delivery` is `{ email, resendAt }` of the last one, or null. */
export function useCodeRequest() {
  const [delivery, setDelivery] = useState(null);

  async function deliverCode(email) {
    // The last code is still valid, and the server would refuse another so soon.
    if (delivery?.email === email && Date.now() < delivery.resendAt) return;
    const { resendInSeconds } = await requestCode(email);
    setDelivery({ email, resendAt: Date.now() + resendInSeconds * millisecondsInSecond });
  }

  const { mutate: send, isPending } = useMutation({ mutationFn: deliverCode });
  return { delivery, send, isPending };
}
