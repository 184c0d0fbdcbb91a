import { CODE_KINDS } from '@salgak/common/codes';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PagedList } from '../../components/lists/PagedList';
import { Skeleton, SkeletonCard } from '../../components/states/Skeleton';
import { StateView } from '../../components/states/StateView';
import { codeStrings } from '../../constants/strings/codes';
import { screenTitles } from '../../constants/strings/navigation';
import { useCodes } from '../../hooks/useCodes';
import { getItems } from '../../utils/paging';
import { CodeCard } from './CodeCard';
import { ExpiredCodes } from './ExpiredCodes';

const KIND_OPTIONS = CODE_KINDS.map((value) => ({ value, label: codeStrings.kinds[value] }));

const SKELETON = (
  <Skeleton count={4}>
    <SkeletonCard pictureSize={0} hasFooter />
  </Skeleton>
);

const renderCode = ({ item }) => <CodeCard code={item} />;

export function CodesScreen() {
  const [kind, setKind] = useState(CODE_KINDS[0]);
  const query = useCodes(kind);
  const [validCodes, expiredCodes] = partition(getItems(query.data), (code) => code.valid);
  const otherKind = KIND_OPTIONS.find((option) => option.value !== kind);

  return (
    <Screen header={<TabHeader title={screenTitles.codes} subtitle={codeStrings.subtitle} />}>
      <PagedList
        query={query}
        items={validCodes}
        renderItem={renderCode}
        skeleton={SKELETON}
        header={
          <SegmentedControl
            label={codeStrings.kindLabel}
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        }
        empty={
          <StateView
            illustration="ticket"
            title={codeStrings.emptyTitle}
            message={codeStrings.emptyMessage}
            action={{
              label: codeStrings.emptyAction(otherKind.label),
              onPress: () => setKind(otherKind.value),
            }}
          />
        }
        footer={expiredCodes.length > 0 && <ExpiredCodes key={kind} codes={expiredCodes} />}
      />
    </Screen>
  );
}
