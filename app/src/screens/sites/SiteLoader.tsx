import type { Site, SiteSummary } from '@shotline/core/sites/types';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useSite } from '@/features/sites/useSites';

/** Goes back to Site detail, or opens it in place of a screen that was reached by a link. */
export function returnToSite({ id }: SiteSummary): void {
  router.dismissTo(`/sites/${id}`);
}

/** Renders the screen of the route's site, or a Screen with its loading or error state. */
export function SiteLoader({
  title,
  children,
}: {
  title: string;
  children(site: Site, requestedId: string): ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSite(id);
  if (query.data) return <Fragment key={query.data.id}>{children(query.data, id)}</Fragment>;
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
