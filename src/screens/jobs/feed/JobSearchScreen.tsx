import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { useProfile } from '../../../api/profile';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useJobSearch } from './useJobSearch';
import { useRecentSearches } from './useRecentSearches';

/** Takes the keyword of the feed: typed, or chosen from recent searches and the seeker's skills. */
export function JobSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skills = useProfile().data?.skills;
  const { search, updateSearch } = useJobSearch();
  const { keywords, addKeyword, clearKeywords } = useRecentSearches();
  const [text, setText] = useState(search.q ?? '');

  function searchKeyword(keyword: string) {
    const q = keyword.trim() || undefined;
    if (q) {
      addKeyword(q);
    }
    updateSearch({ q });
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('jobs:search.title')} />}
      footer={
        <Button
          icon="magnify"
          label={t('jobs:search.submit')}
          onPress={() => searchKeyword(text)}
        />
      }
    >
      <ScrollContent isForm>
        <TextField
          label={t('jobs:search.label')}
          placeholder={t('jobs:search.example')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => searchKeyword(text)}
          maxLength={limits.SearchText.maxLength}
          enterKeyHint="search"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
        />
        {keywords.length > 0 && (
          <Column>
            <Row isSpread>
              <Text role="heading" variant="label">
                {t('jobs:search.recent')}
              </Text>
              <Button
                variant="text"
                label={t('jobs:search.clearRecent')}
                onPress={clearKeywords}
              />
            </Row>
            {keywords.map(keyword => (
              <ListRow
                key={keyword}
                icon="history"
                title={keyword}
                onPress={() => searchKeyword(keyword)}
              />
            ))}
          </Column>
        )}
        {skills && (
          <Field label={t('jobs:search.skills')}>
            <Row isWrapping>
              {skills.map(skill => (
                <Chip
                  key={skill}
                  role="button"
                  icon="magnify"
                  label={skill}
                  onPress={() => searchKeyword(skill)}
                />
              ))}
            </Row>
          </Field>
        )}
      </ScrollContent>
    </Screen>
  );
}
