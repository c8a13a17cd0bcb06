import { useEffect, useEffectEvent } from 'react';
import { parseDeepLink } from '../../../functions/shared/deep-links.js';
import { useServices } from '../services-context.js';

/** Calls `onLink` with each parsed deep link of `kind`. */
export function useDeepLink(kind, onLink) {
  const { linkService } = useServices();
  const handleUrl = useEffectEvent(url => {
    const link = parseDeepLink(url);
    if (link?.kind === kind) onLink(link);
  });
  useEffect(
    () => linkService.subscribeToLinks(url => handleUrl(url)),
    [linkService],
  );
}
