import { callApi } from './api.js';
import { createCommunity, createPoster } from './community.js';

/**
 * Creates a community whose queue holds a named thread reported as spam, and an anonymous reply
 * that was reported as harmful and then edited.
 *
 * @returns {Promise<object>} The result of `createCommunity`, with the posts' `author`.
 */
export async function createReportedPosts() {
	const community = await createCommunity();
	const [author, reader, secondReader] = await Promise.all(
		['Jonas', 'Priya', 'Elena'].map((name) => createPoster(name)),
	);
	const reportPost = (member, { id }, reason) =>
		callApi(member, 'POST', `/posts/${id}/report`, { reason });

	const advert = await community.publishPost(author, 'My tinted glasses are half price this week.');
	await reportPost(reader, advert, 'spam');
	const thread = await community.publishPost(
		reader,
		'How do you get through a deadline week? The lights above my desk set me off by lunchtime, and I have run out of sick days.',
	);
	const reply = await community.publishPost(author, 'Just take three times the dose on the box.', {
		parentId: thread.id,
		anonymous: true,
	});
	await reportPost(reader, reply, 'harmful');
	await reportPost(secondReader, reply, 'medical_misinfo');
	await callApi(author, 'PATCH', `/posts/${reply.id}`, { body: 'I mostly push through.' });
	return { ...community, author, advert };
}
