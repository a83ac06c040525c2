import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import type { Feedback } from '../../../api/schema';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { ApplicantProps } from './useApplicantActions';

/** Shows the saved feedback, or the way to its form, which the server enables after the interview. */
export function FeedbackCard({ application, actions }: ApplicantProps) {
  const { t } = useTranslation();
  const { feedback, can_record_feedback } = application;
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t('hiring:feedback.title')}
      </Text>
      {feedback ? (
        <SavedFeedback feedback={feedback} />
      ) : (
        <Button
          variant="secondary"
          icon={can_record_feedback ? 'star-outline' : 'lock-outline'}
          label={t('hiring:feedback.add')}
          isDisabled={!can_record_feedback}
          onPress={() => actions.openFeedback(application)}
        />
      )}
      {!feedback && !can_record_feedback && (
        <Text variant="meta" color="textSecondary">
          {t('hiring:feedback.unavailable')}
        </Text>
      )}
    </Card>
  );
}

function SavedFeedback({ feedback }: { feedback: Feedback }) {
  const { t } = useTranslation();
  const { rating, attended, note } = feedback;
  const { maximum } = limits.Rating;
  return (
    <>
      <Row isSpread isWrapping>
        <Row
          accessible
          role="img"
          aria-label={t('hiring:feedback.stars', { rating, maximum })}
          gap="xs"
        >
          {Array.from({ length: maximum }, (_, index) => (
            <Icon
              key={index}
              name={index < rating ? 'star' : 'star-outline'}
              color={index < rating ? 'star' : 'fieldBorder'}
              size={26}
            />
          ))}
        </Row>
        <Badge
          label={t(
            attended ? 'hiring:feedback.attended' : 'hiring:feedback.absent',
          )}
          tone={attended ? 'success' : 'warning'}
        />
      </Row>
      {note ? <Text>{note}</Text> : null}
    </>
  );
}
