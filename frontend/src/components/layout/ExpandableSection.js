import { Children, useState } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { TextButton } from '../controls/TextButton';
import { Section } from './Section';

/** A `Section` that shows its first `collapsedCount` rows, and the rest on request. */
export function ExpandableSection({ collapsedCount, children, ...sectionProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  const hiddenCount = rows.length - collapsedCount;

  if (rows.length === 0) return null;
  return (
    <Section {...sectionProps}>
      {isExpanded ? rows : rows.slice(0, collapsedCount)}
      {hiddenCount > 0 && (
        <TextButton
          label={isExpanded ? commonStrings.showLess : commonStrings.showMore(hiddenCount)}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
