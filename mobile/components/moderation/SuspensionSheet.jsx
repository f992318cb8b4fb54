import { SUSPENSION_DAYS } from '@fernshade/core/schemas';
import { createExcerpt } from '@fernshade/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PostHeader from '@/components/community/PostHeader';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Field from '@/components/ui/Field';
import ListGroup from '@/components/ui/ListGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Sheet from '@/components/ui/Sheet';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useDecisionMutation } from './useDecisionMutation';

export default function SuspensionSheet({ post, onClose }) {
	const { t } = useTranslation('moderation', { keyPrefix: 'suspension' });
	const mutation = useDecisionMutation();
	const canHidePost = post.state === 'visible';
	const [days, setDays] = useState(SUSPENSION_DAYS[0]);
	const [shouldHidePost, setShouldHidePost] = useState(canHidePost);

	function suspendAuthor() {
		mutation.mutate(
			{ postId: post.id, action: 'suspend', days, shouldHidePost },
			{ onSuccess: onClose },
		);
	}

	return (
		<Sheet
			title={t('title')}
			onClose={onClose}
			footer={
				<Button
					label={t('confirm', { days })}
					isBusy={mutation.isPending}
					onPress={suspendAuthor}
				/>
			}
		>
			<Card>
				<PostHeader post={post} />
				{Boolean(post.body) && <Text numberOfLines={2}>{createExcerpt(post.body)}</Text>}
			</Card>
			<Field label={t('duration')}>
				<SegmentedControl
					label={t('duration')}
					options={SUSPENSION_DAYS.map((value) => ({ value, label: t('days', { days: value }) }))}
					value={days}
					onChange={setDays}
				/>
			</Field>
			{canHidePost && (
				<ListGroup>
					<SwitchRow title={t('hidePost')} value={shouldHidePost} onChange={setShouldHidePost} />
				</ListGroup>
			)}
			<Text variant="secondary" tone="muted">
				{t('description')}
			</Text>
		</Sheet>
	);
}
