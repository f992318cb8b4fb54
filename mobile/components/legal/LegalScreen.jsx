import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import LegalSectionCard from './LegalSectionCard';

/** Shows a `LegalDocument` of `core/legal`. `children` follow its summary. */
export default function LegalScreen({ legalDocument: { title, summary, sections }, children }) {
	return (
		<Screen title={title}>
			<Text tone="muted" className="pb-1.5">
				{summary}
			</Text>
			{children}
			{sections.map((section) => (
				<LegalSectionCard key={section.heading} section={section} />
			))}
		</Screen>
	);
}
