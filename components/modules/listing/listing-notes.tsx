import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import type { Listing } from '@/types/directory.types';

import { FieldRow } from './field-row';

/** The editor's free text and the keywords. Renders nothing without either. */
export function ListingNotes({ listing: { details, keywords } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const keywordText = keywords.join(', ');
  if (!details && !keywordText) return null;

  return (
    <Card hasRows>
      {!!details && (
        <FieldRow
          icon="information-circle-outline"
          title={details}
          titleProps={{ variant: 'secondary' }}
          subtitle={t('listing.details')}
          value={details}
          hasDivider={!!keywordText}
        />
      )}
      {!!keywordText && (
        <FieldRow
          icon="pricetags-outline"
          title={keywordText}
          titleProps={{ variant: 'secondary' }}
          subtitle={t('listing.keywords')}
          value={keywordText}
          hasDivider={false}
        />
      )}
    </Card>
  );
}
