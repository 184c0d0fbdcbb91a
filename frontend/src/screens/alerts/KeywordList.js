import { MAX_KEYWORD_COUNT } from '@salgak/common/alerts';
import { useReducer } from 'react';
import { KeywordForm } from '../../components/alerts/KeywordForm';
import { Card } from '../../components/layout/Card';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StaleDataBanner } from '../../components/lists/StaleDataBanner';
import { QueryView } from '../../components/states/QueryView';
import { RowSkeleton } from '../../components/states/RowStates';
import { StateView } from '../../components/states/StateView';
import { keywordStrings } from '../../constants/strings/alerts';
import { useActiveTabPress } from '../../hooks/useActiveTabPress';
import { useKeywords } from '../../hooks/useKeywords';
import { KeywordRow } from './KeywordRow';

const SKELETON = (
  <Section title={keywordStrings.listTitle}>
    <RowSkeleton count={3} />
  </Section>
);

function NewKeywordCard() {
  // A new input also discards the Hangul syllable that the keyboard may still be composing.
  const [formKey, resetForm] = useReducer((key) => key + 1, 0);

  return (
    <Card>
      <KeywordForm key={formKey} onSaved={resetForm} />
    </Card>
  );
}

function SavedKeywords({ keywords }) {
  if (keywords.length === 0) {
    const { emptyTitle, matchingRule } = keywordStrings;
    return <StateView illustration="bell" title={emptyTitle} message={matchingRule} />;
  }
  return (
    <Section title={keywordStrings.listTitle} note={`${keywords.length} / ${MAX_KEYWORD_COUNT}`}>
      {keywords.map((keyword) => (
        <KeywordRow key={keyword.id} keyword={keyword} />
      ))}
    </Section>
  );
}

export function KeywordList({ header }) {
  const query = useKeywords();
  useActiveTabPress(query.refetch);

  return (
    <ScrollContent onRefresh={query.refetch}>
      {header}
      {query.data && <StaleDataBanner query={query} onRetry={query.refetch} />}
      <NewKeywordCard />
      <QueryView query={query} skeleton={SKELETON}>
        {(keywords) => <SavedKeywords keywords={keywords} />}
      </QueryView>
    </ScrollContent>
  );
}
