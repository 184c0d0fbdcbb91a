import { StateView } from '@salgak/frontend/src/components/states/StateView';
import { useEffect, useImperativeHandle } from 'react';

/** Displays `url` without requesting it, so that development contacts no external host. */
export function FakePageViewer({ ref, url, onProgress }) {
  useImperativeHandle(ref, () => ({ goBack() {} }));
  useEffect(() => onProgress(1), [onProgress]);

  return <StateView illustration="page" title="휴대폰에서는 이 페이지가 열려요" message={url} />;
}
