export const MEDICAL_DISCLAIMER =
	'Fernshade is made by people with migraine. It is not a medical provider and gives no medical advice.';

const CRISIS_STATEMENT =
	'Moderators are not an emergency service. If you or someone else is in danger or thinking about suicide, call your local emergency number or a crisis line now.';

export const CRISIS_RESOURCES = [
	'United States and Canada: call or text 988.',
	'United Kingdom and Ireland: call Samaritans on 116 123.',
	'Australia: call Lifeline on 13 11 14.',
	'Elsewhere: findahelpline.com lists free lines by country.',
];

export const CRISIS_SECTION = {
	heading: 'If you need help now',
	paragraphs: [CRISIS_STATEMENT],
	items: CRISIS_RESOURCES,
};
