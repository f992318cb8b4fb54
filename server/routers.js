import { createAccountRouter } from './account/routes.js';
import { createSignInRouter, createSignOutRouter } from './auth/routes.js';
import { createCommunityRouter } from './community/routes.js';
import { createHealthRouter } from './http/healthRouter.js';
import { createModerationRouter } from './moderation/routes.js';
import { createNotificationRouter } from './notifications/routes.js';
import { createDeletionPageRouter } from './pages/deletionRoutes.js';
import { createPageRouter } from './pages/routes.js';
import { createPressureRouter } from './pressure/routes.js';
import { createSyncRouter } from './sync/routes.js';

// Each entry is `(services) => Router`. Routers are mounted at the root and declare full paths.

/** Routers that need no token. They parse their own request bodies. */
export const PUBLIC_ROUTER_FACTORIES = [
	createHealthRouter,
	createSignInRouter,
	createPageRouter,
	createDeletionPageRouter,
];

/** Routers that get `request.user`, `request.session` and a parsed JSON body. */
export const MEMBER_ROUTER_FACTORIES = [
	createSyncRouter,
	createSignOutRouter,
	createAccountRouter,
	createCommunityRouter,
	createModerationRouter,
	createNotificationRouter,
	createPressureRouter,
];
