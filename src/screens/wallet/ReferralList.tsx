import { useTranslation } from 'react-i18next';

import type { useReferrals } from '../../api/referrals';
import type { Referral } from '../../api/schema';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/ErrorMessage';
import { ListRow, ListSection } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDialog } from '../../components/useDialog';
import { ReferralRow } from './ReferralRow';
import { ReferralSheet } from './ReferralSheet';
import { ReferralRowsSkeleton } from './ReferSkeleton';

export function ReferralList({
  query,
}: {
  query: ReturnType<typeof useReferrals>;
}) {
  const { t } = useTranslation();
  const sheet = useDialog<Referral>();

  return (
    <Column gap="sm">
      <Text role="heading" variant="section">
        {t('wallet:referral.title')}
      </Text>
      <QueryView query={query} skeleton={<ReferralRowsSkeleton />}>
        {({ pages }) =>
          pages[0].items.length === 0 ? (
            <HowItWorks />
          ) : (
            <ListSection>
              {pages
                .flatMap(page => page.items)
                .map(referral => (
                  <ReferralRow
                    key={referral.id}
                    referral={referral}
                    onPress={() => sheet.open(referral)}
                  />
                ))}
            </ListSection>
          )
        }
      </QueryView>
      {query.isFetchNextPageError && <RequestError error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('wallet:referral.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {sheet.subject && (
        <ReferralSheet
          key={sheet.subject.id}
          referral={sheet.subject}
          {...sheet.modalProps}
        />
      )}
    </Column>
  );
}

function HowItWorks() {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{t('wallet:referral.empty')}</Text>
      <ListSection>
        <ListRow icon="share-variant-outline" title={t('wallet:how.share')} />
        <ListRow icon="account-check-outline" title={t('wallet:how.apply')} />
        <ListRow icon="wallet-plus-outline" title={t('wallet:how.earn')} />
      </ListSection>
    </>
  );
}
