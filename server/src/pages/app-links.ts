import appLinks from '@berlina/domain/core/app-links.json' with { type: 'json' };
import { Problem } from '@berlina/domain/core/problem';

import type { Parts, Server } from '../core/parts';

/** The files by which iOS and Android learn that this server's links may open the phone app. */
export function appLinkRoutes(server: Server, { settings }: Parts): void {
  const { appId, appleTeamId, androidFingerprints } = settings;

  server.get('/.well-known/apple-app-site-association', async () => {
    if (!appleTeamId) throw new Problem('not_found');
    const components = appLinks.map((path) => ({ '/': `${path}*` }));
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } };
  });

  server.get('/.well-known/assetlinks.json', async () => {
    if (!androidFingerprints) throw new Problem('not_found');
    const target = { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: androidFingerprints };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
