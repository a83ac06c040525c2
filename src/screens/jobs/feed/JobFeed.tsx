import { useEffect, useState } from 'react';

import { useJobFeed } from '../../../api/jobs';
import type { JobCard, Profile } from '../../../api/schema';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { CardListSkeleton } from '../../../components/Skeleton';
import type { Position } from '../../../utils/geo';
import { JobMap } from '../map/JobMap';
import { SeekerJobCard } from '../SeekerJobCard';
import { ActiveFilters } from './ActiveFilters';
import { EmptyFeed } from './EmptyFeed';
import { FeedHeader } from './FeedHeader';
import { FeedToolbar, type FeedView } from './FeedToolbar';
import { countFilters } from './filters';
import { FilterSheet } from './FilterSheet';
import { OfflineSearch } from './OfflineSearch';
import { SearchBar } from './SearchBar';
import { useJobSearch } from './useJobSearch';

const getJobId = (job: JobCard) => job.id;

interface JobFeedProps {
  profile: Profile;
  home: Position;
}

export function JobFeed({ profile, home }: JobFeedProps) {
  const { search, setSearch, updateSearch, previousSearch, setLoadedSearch } =
    useJobSearch();
  const [view, setView] = useState<FeedView>('list');
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const { sort, ...filters } = search;
  const area = { ...home, radius_km: profile.radius_km };
  const feed = useJobFeed({ ...area, ...search });
  const totalCount = feed.data?.pages[0].total_count;
  const isLoaded = totalCount !== undefined;
  const isMapVisible = view === 'map' && totalCount !== 0;

  useEffect(() => {
    if (isLoaded) {
      setLoadedSearch(search);
    }
  }, [isLoaded, search, setLoadedSearch]);

  function renderResults() {
    if (!isLoaded && feed.isPaused && previousSearch) {
      return <OfflineSearch onGoBack={() => setSearch(previousSearch)} />;
    }
    if (isMapVisible) {
      return <JobMap area={area} filters={filters} />;
    }
    return (
      <PagedList
        // Another search starts at the top of the list.
        key={JSON.stringify([area, search])}
        query={feed}
        getKey={getJobId}
        renderItem={job => <SeekerJobCard job={job} />}
        skeleton={<CardListSkeleton lineCount={3} />}
        empty={
          <EmptyFeed
            area={area}
            filters={filters}
            onClearFilters={() => setSearch({ sort })}
          />
        }
      />
    );
  }

  return (
    <Screen
      hasColoredHeader
      query={feed}
      header={
        <FeedHeader profile={profile}>
          <SearchBar
            keyword={search.q}
            filterCount={countFilters(filters)}
            onClearKeyword={() => updateSearch({ q: undefined })}
            onOpenFilters={() => setIsFilterSheetVisible(true)}
          />
        </FeedHeader>
      }
    >
      {totalCount !== 0 && (
        <FeedToolbar
          totalCount={totalCount}
          sort={sort}
          onSortChange={newSort => updateSearch({ sort: newSort })}
          view={view}
          onViewChange={setView}
        />
      )}
      {!isMapVisible && (
        <ActiveFilters filters={filters} onChange={updateSearch} />
      )}
      {renderResults()}
      <FilterSheet
        isVisible={isFilterSheetVisible}
        onClose={() => setIsFilterSheetVisible(false)}
        area={area}
        travelMode={profile.travel_mode}
        filters={filters}
        onApply={updateSearch}
      />
    </Screen>
  );
}
