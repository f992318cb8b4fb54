import { collapseBlankLines, createExcerpt } from '@fernshade/core/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PostHeader from '@/components/community/PostHeader';
import Quotation from '@/components/community/Quotation';
import { useFormatAge } from '@/components/community/useFormatAge';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import Tag from '@/components/ui/Tag';
import Text from '@/components/ui/Text';
import { getThreadHref } from '@/lib/threadHref';
import DecisionButtons from './DecisionButtons';

const CONTEXT_LINE_COUNT = 2;

function ReasonTags({ reasons }) {
	const { t } = useTranslation('moderation');
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{reasons.map(({ reason, count }) => (
				<Tag
					key={reason}
					tone={reason === 'harmful' ? 'pain' : 'default'}
					label={t('reasonCount', {
						reason: t(`community:report.reasons.${reason}`),
						reportCount: count,
					})}
				/>
			))}
		</View>
	);
}

/** A reported or hidden post, with its context and the decisions that the server offers. */
export default function QueueItemCard({ item, isOffline, onSuspend }) {
	const { t } = useTranslation('moderation');
	const formatAge = useFormatAge();
	const { post, thread, spaceName, reasons, reportedBodies = [], firstReportedAt, hiddenAt } = item;
	const earlierBodies = reportedBodies.filter((body) => body !== post.body);

	return (
		<Card role="article" contentClassName="gap-0 p-0">
			<ListRow
				title={spaceName}
				titleWeight="semibold"
				description={t(hiddenAt ? 'hidden.age' : 'reports.age', {
					age: formatAge(hiddenAt ?? firstReportedAt),
				})}
				accessibilityHint={t('openThread')}
				onPress={() => router.navigate(getThreadHref(post.threadId, post.id))}
				className="border-b border-border"
			/>
			<View className="gap-3 px-4 pb-4 pt-3">
				{reasons && <ReasonTags reasons={reasons} />}
				{thread && (
					<Quotation
						label={t('inReplyTo', { name: thread.author.displayName })}
						text={createExcerpt(thread.body) ?? t('community:post.deleted')}
						numberOfLines={CONTEXT_LINE_COUNT}
					/>
				)}
				<View className="gap-2">
					<PostHeader post={post} />
					<Text tone={post.body ? 'default' : 'muted'}>
						{collapseBlankLines(post.body ?? t('community:post.deleted'))}
					</Text>
				</View>
				{earlierBodies.map((body) => (
					<Quotation
						key={body}
						label={t('reportedText')}
						labelTone="pain"
						text={collapseBlankLines(body)}
						tone="default"
					/>
				))}
				<DecisionButtons item={item} disabled={isOffline} onSuspend={onSuspend} />
			</View>
		</Card>
	);
}
