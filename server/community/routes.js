import { postChangesSchema, postRequestSchema } from '@fernshade/core/schemas';
import { Router } from 'express';
import { createHandlerFactory } from '../http/createHandlerFactory.js';
import { parseInput } from '../http/parseInput.js';
import { createBlock, deleteBlock, listBlocks } from './blockQueries.js';
import { deletePost, editPost } from './changePost.js';
import { createPost } from './createPost.js';
import { followThread, unfollowThread } from './followQueries.js';
import { getFeed, getThread } from './postQueries.js';
import { listSavedPosts, savePost, unsavePost } from './savedPostQueries.js';
import { listSpaces } from './spaceQueries.js';

/**
 * Creates the routes of spaces, posts, follows, saved posts and blocks.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createCommunityRouter(services) {
	const createHandler = createHandlerFactory(services);
	const router = Router();

	router.get('/spaces', createHandler(listSpaces));
	router.get('/spaces/:spaceId/posts', createHandler(getFeed));

	router.post('/posts', async (request, response) => {
		const input = parseInput(postRequestSchema, request.body);
		const { post, isCreated } = await createPost(services, request.user, input);
		response.status(isCreated ? 201 : 200).json(post);
	});
	router.get('/posts/:postId', createHandler(getThread));
	router.patch('/posts/:postId', createHandler(editPost, postChangesSchema));
	router.delete('/posts/:postId', createHandler(deletePost));

	router.post('/posts/:postId/follow', createHandler(followThread));
	router.delete('/posts/:postId/follow', createHandler(unfollowThread));

	router.post('/posts/:postId/save', createHandler(savePost));
	router.delete('/posts/:postId/save', createHandler(unsavePost));
	router.get('/saved', createHandler(listSavedPosts));

	router.post('/posts/:postId/block', createHandler(createBlock));
	router.get('/blocks', createHandler(listBlocks));
	router.delete('/blocks/:blockId', createHandler(deleteBlock));

	return router;
}
