import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import { showDialog } from '@/stores/overlayStore';
import { useDecisionMutation } from './useDecisionMutation';

/** In display order. */
const BUTTONS = [
	{ action: 'dismiss', icon: Check, variant: 'secondary' },
	{ action: 'hide', icon: EyeOff, variant: 'accent' },
	{ action: 'suspend', icon: CirclePause, variant: 'destructive' },
	{ action: 'restore', icon: Eye, variant: 'accent' },
];

export default function DecisionButtons({
	item: { post, actions, reportCount },
	disabled,
	onSuspend,
}) {
	const { t } = useTranslation('moderation');
	const mutation = useDecisionMutation();

	function confirmDismissal() {
		return showDialog({
			title: t('dismissal.title', { count: reportCount }),
			description: t('dismissal.description'),
			actions: [{ value: true, label: t('actions.dismiss') }],
		});
	}

	async function handleAction(action) {
		if (action === 'suspend') onSuspend(post);
		else if (action !== 'dismiss' || (await confirmDismissal()))
			mutation.mutate({ postId: post.id, action });
	}

	return (
		<ButtonRow>
			{BUTTONS.filter(({ action }) => actions.includes(action)).map(({ action, ...props }) => (
				<Button
					key={action}
					label={t(`actions.${action}`)}
					disabled={disabled}
					isBusy={mutation.isPending}
					onPress={() => handleAction(action)}
					{...props}
				/>
			))}
		</ButtonRow>
	);
}
