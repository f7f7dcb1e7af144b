import { useEffect, useEffectEvent } from 'react';
import { parseLink } from '../../libs/links/parseLink';
import useServices from '../useServices';
import useLinkHandlers from './useLinkHandlers';

/** Runs each dotglow:// link that opens the app. */
export default function useIncomingLinks() {
  const { links } = useServices();
  const handlersByType = useLinkHandlers();

  const runLink = useEffectEvent((url) => {
    const command = parseLink(url);
    if (command) handlersByType[command.type](command);
  });

  useEffect(() => links.subscribe((url) => runLink(url)), [links]);
}
