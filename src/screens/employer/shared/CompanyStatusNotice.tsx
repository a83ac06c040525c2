import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Company } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';
import { getReviewStatus, reviewStatusStyles } from './companyStatus';

/** Says whether job seekers can see the jobs of company, and what the next step is. */
export function CompanyStatusNotice({ company }: { company: Company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getReviewStatus(company);
  return (
    <Notice
      {...reviewStatusStyles[status]}
      title={t(`employer:status.${status}.title`)}
      message={t(`employer:status.${status}.body`, {
        reason: company.return_reason,
      })}
    >
      {status === 'returned' && (
        <Button
          variant="secondary"
          label={t('employer:status.returned.action')}
          onPress={() => navigation.navigate('EditCompany')}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', paddingHorizontal: spacing.lg },
});
