import { useEffect, useEffectEvent } from 'react';
import { parseLink } from '../../libs/links/parseLink';
import { createSerialQueue } from '../../libs/serialQueue';
import useServices from '../useServices';
import useLinkHandlers from './useLinkHandlers';

/** Runs each dotglow:// link that opens the app. A link waits for the previous one's question. */
export default function useIncomingLinks() {
  const { links } = useServices();
  const handlersByType = useLinkHandlers();

  const runLink = useEffectEvent(async (url) => {
    const command = parseLink(url);
    if (command) await handlersByType[command.type](command);
  });

  useEffect(() => {
    const enqueueOperation = createSerialQueue();
    return links.subscribe((url) => enqueueOperation(() => runLink(url)));
  }, [links]);
}
