import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import type { Company } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow, ListSection } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScrollContent } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { CompanyStatusNotice } from '../shared/CompanyStatusNotice';
import { CompanyLogoButton } from './CompanyLogoButton';

export function CompanyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCompany();
  const refreshControl = useRefreshControl(query.refetch);
  const settingsButton = (
    <IconButton
      icon="cog-outline"
      label={t('employer:company.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common:tab.company')} action={settingsButton} />
      }
      query={query}
    >
      <QueryView query={query}>
        {company => (
          <ScrollContent refreshControl={refreshControl}>
            <CompanyCard company={company} />
            <CompanyStatusNotice company={company} />
            <CompanyDetails company={company} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function CompanyCard({ company }: { company: Company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="lg">
        <Row gap="lg">
          <CompanyLogoButton company={company} />
          <Column isFlexible>
            <Text variant="section">{company.name}</Text>
            <Text variant="meta" color="textSecondary">
              {company.office_label}
            </Text>
          </Column>
        </Row>
        {company.status !== 'suspended' && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('employer:company.edit')}
            onPress={() => navigation.navigate('EditCompany')}
          />
        )}
      </Column>
    </Card>
  );
}

function CompanyDetails({ company }: { company: Company }) {
  const { t } = useTranslation();
  const score = company.feedback_score?.toFixed(1);
  return (
    <ListSection title={t('employer:company.details')}>
      <ListRow
        icon="account-tie-outline"
        title={company.recruiter_name}
        hint={t('employer:company.recruiterRole')}
      />
      <ListRow
        icon="file-certificate-outline"
        title={company.gstin ?? t('employer:company.noGstin')}
        hint={t('employer:company.gstin')}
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
