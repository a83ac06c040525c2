import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import type { Company } from '../../../api/schema';
import { AccountHeader } from '../../../components/AccountHeader';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow, ListSection } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { getLocalityAndCity } from '../../../utils/placeLabel';
import { CompanyStatusNotice } from '../shared/CompanyStatusNotice';
import { CompanyLogoButton, LOGO_SIZE } from './CompanyLogoButton';
import { CompanySkeleton } from './CompanySkeleton';

export function CompanyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCompany();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Screen
      header={
        <AccountHeader
          avatar={
            query.data ? (
              <CompanyLogoButton company={query.data} />
            ) : (
              <IconTile icon="office-building-outline" size={LOGO_SIZE} />
            )
          }
          title={query.data?.name ?? t('common:tab.company')}
          subtitle={query.data && getLocalityAndCity(query.data.office_label)}
        />
      }
      hasColoredHeader
      query={query}
    >
      <QueryView query={query} skeleton={<CompanySkeleton />}>
        {company => (
          <ScrollContent refreshControl={refreshControl}>
            <CompanyStatusNotice company={company} />
            <CompanyDetails company={company} />
            {company.status !== 'suspended' && (
              <Button
                variant="secondary"
                icon="pencil-outline"
                label={t('employer:company.edit')}
                onPress={() => navigation.navigate('EditCompany')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function CompanyDetails({ company }: { company: Company }) {
  const { t } = useTranslation();
  const score = company.feedback_score?.toFixed(1);
  return (
    <ListSection title={t('employer:company.details')}>
      <ListRow
        icon="account-tie-outline"
        title={t('employer:company.recruiterRole')}
        hint={company.recruiter_name}
      />
      <ListRow
        icon="file-certificate-outline"
        title={t('employer:company.gstin')}
        hint={company.gstin ?? t('employer:company.noGstin')}
      />
      <ListRow
        icon="star-outline"
        tone="warning"
        title={
          score
            ? t('employer:company.score', { score })
            : t('employer:company.noScore')
        }
        hint={t(
          score ? 'employer:company.scoreHint' : 'employer:company.noScoreHint',
          { ratingCount: company.feedback_count },
        )}
      />
    </ListSection>
  );
}
