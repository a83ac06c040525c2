import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves any pushed screen for the Talent tab, with the job of jobId selected. */
export function useOpenTalentSearch() {
  const navigation = useNavigation();
  return (jobId: string) =>
    navigation.navigate(
      'EmployerTabs',
      { screen: 'Talent', params: { jobId } },
      { pop: true },
    );
}
