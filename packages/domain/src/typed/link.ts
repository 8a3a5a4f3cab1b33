import { LIMITS } from '../limits';
import type { Read } from './issues';
import { cleanLine } from './text';

const LINK = /^(?:(https?):\/\/)?((?:[a-z\d-]+\.)+[a-z]{2,}(?::\d+)?)([/?#].*)?$/i;
const TRACKING = /^(utm_\w+|fbclid|gclid)=/i;

/** A share sheet gives a sentence around the link, with punctuation and tracking stuck to it. */
export function readLink(typed: string): Read<string> {
  const text = cleanLine(typed);
  if (text.length > 2 * LIMITS.link) return { issue: 'link_too_long' };

  const links = new Set(text.split(/[ <>"«»]/).flatMap(linkIn));
  const [link] = links;
  if (link === undefined) return { issue: /\w:\/\//.test(text) ? 'web_links_only' : 'no_link' };
  if (links.size > 1) return { issue: 'several_links' };
  return link.length > LIMITS.link ? { issue: 'link_too_long' } : { value: link };
}

function linkIn(word: string): string[] {
  const bare = word.replace(/^.*?(?=https?:\/\/)|^[([]+/i, '').replace(/[)\].,;:!?…]+$/, '');
  const [, scheme, host, rest = ''] = LINK.exec(bare) ?? [];
  // A site's name in passing ("vu sur leboncoin.fr") is not a link to an advert.
  if (!host || !(scheme || rest || /^www\./i.test(host))) return [];
  return [`${scheme ?? 'https'}://${host}`.toLowerCase() + withoutTracking(rest)];
}

function withoutTracking(rest: string): string {
  return rest.replace(/^([^?#]*)\?([^#]*)/, (_, path: string, query: string) => {
    const kept = query.split('&').filter((pair) => !TRACKING.test(pair));
    return kept.length > 0 ? `${path}?${kept.join('&')}` : path;
  });
}
