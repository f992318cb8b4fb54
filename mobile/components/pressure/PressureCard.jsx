import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Sheet from '@/components/ui/Sheet';
import LocationSwitchRow from './LocationSwitchRow';
import PressureReading from './PressureReading';
import { usePressure } from './usePressure';

function LocationSheet({ onClose }) {
	const { t } = useTranslation('pressure');
	return (
		<Sheet
			title={t('title')}
			onClose={onClose}
			footer={<Button label={t('done')} onPress={onClose} />}
		>
			<ListGroup footnote={t('location.footnote')}>
				<LocationSwitchRow />
			</ListGroup>
		</Sheet>
	);
}

/** The current air pressure, or why there is none. With location off it offers the switch. */
export default function PressureCard() {
	const { t } = useTranslation('pressure');
	const { status, summary } = usePressure();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			{summary ? (
				<PressureReading {...summary} />
			) : (
				<ListGroup>
					<ListRow
						title={t(status === 'loading' ? 'title' : 'unavailable')}
						description={t(`statuses.${status}`)}
						onPress={status === 'locationOff' ? () => setIsSheetOpen(true) : undefined}
					/>
				</ListGroup>
			)}
			{isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}
