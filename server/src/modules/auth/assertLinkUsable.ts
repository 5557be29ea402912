import { ApiError } from '../../http/ApiError';

interface SingleUseLink {
  expiresAt: string;
  usedAt: string | null;
  revokedAt?: string | null;
}

export function assertLinkUsable<Link extends SingleUseLink>(
  link: Link | undefined,
  now: Date,
): asserts link is Link {
  if (!link) throw new ApiError('LINK_INVALID', 'token matches no link');
  if (link.usedAt) throw new ApiError('LINK_USED', `link was used at ${link.usedAt}`);
  if (link.revokedAt) throw new ApiError('LINK_REVOKED', `link was revoked at ${link.revokedAt}`);
  if (new Date(link.expiresAt) <= now) {
    throw new ApiError('LINK_EXPIRED', `link expired at ${link.expiresAt}`);
  }
}
