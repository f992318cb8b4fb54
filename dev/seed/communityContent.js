/** Members besides the test logins, by the local part of their address at fernshade.test. */
export const DISPLAY_NAMES_BY_LOGIN = {
	jonas: 'Jonas',
	priya: 'Priya',
	tomas: 'Tomás',
	adaeze: 'Adaeze',
	wen: 'Wen',
	offers: 'NaturalRelief',
};

/**
 * Fictional threads. `author`, `savedBy`, `followedBy` and the keys of `reports` are logins, and
 * `ageHours` is the time since posting.
 */
export const THREADS = [
	{
		spaceName: 'Living with migraine',
		author: 'moderator',
		ageHours: 600,
		body: 'Welcome. I have had migraine since I was fourteen, and I help look after these spaces.\n\nShare what it is like for you, ask anything, and reply when your head allows it. Nobody here needs a reason for going quiet for a week.',
		replies: [
			{
				author: 'adaeze',
				ageHours: 570,
				body: 'That last sentence is the first time I have not felt I should apologize. Thank you.',
			},
		],
	},
	{
		spaceName: 'Living with migraine',
		author: 'year',
		ageHours: 30,
		body: 'What do you keep by the bed for bad days? I am tired of searching the house with my eyes half shut.',
		replies: [
			{
				author: 'priya',
				ageHours: 27,
				body: 'A shoebox with an eye mask, earplugs, crackers and a bottle with a straw, so I can drink lying down. I restock it the first day I feel well again.',
				savedBy: ['year'],
			},
			{
				author: 'offers',
				ageHours: 9,
				body: 'Our herbal drops end migraines for good. Message me for 40% off, today only.',
				reports: { priya: 'spam', jonas: 'spam', wen: 'medical_misinfo' },
			},
			{
				author: 'tomas',
				ageHours: 4,
				body: 'A card that says “Migraine, can’t talk, I’m okay” to hold up for my housemates.',
			},
		],
	},
	{
		spaceName: 'Living with migraine',
		author: 'wen',
		ageHours: 7,
		body: 'Small win: I left a dinner as soon as the yawning started, instead of pushing through. My friend just packed up dessert for me.',
		replies: [{ author: 'adaeze', ageHours: 6, body: 'That is not small. Keep that friend.' }],
	},
	{
		spaceName: 'New to migraine',
		author: 'tomas',
		ageHours: 120,
		body: 'First neurology appointment next week, after eight months of waiting. What do you wish you had brought to yours?',
		savedBy: ['year'],
		replies: [
			{
				author: 'decade',
				ageHours: 116,
				body: 'A count of my headache days, a list of everything I had already tried, and my three main questions on paper. My mind goes blank in that room.',
			},
			{
				author: 'offers',
				ageHours: 110,
				body: 'Skip the doctor and order our starter pack instead.',
				isHidden: true,
			},
			{ author: 'tomas', ageHours: 100, body: 'Writing my questions down tonight. Thank you.' },
		],
	},
	{
		spaceName: 'New to migraine',
		author: 'jonas',
		anonymous: true,
		ageHours: 1.5,
		body: 'Does anyone else feel foggy and wrung out the day after, even when the pain has gone? I keep thinking I should be back to normal.',
	},
	{
		spaceName: 'Treatments and appointments',
		author: 'adaeze',
		ageHours: 52,
		body: 'Five weeks into a new preventive and I can’t tell if anything has changed. How did you get through the waiting?',
		replies: [
			{
				author: 'priya',
				ageHours: 49,
				body: 'I stopped judging single weeks and only compared whole months. Having the review with my doctor already booked helped too.',
			},
			{
				author: 'offers',
				anonymous: true,
				ageHours: 3,
				body: 'Just stop everything they gave you, today, and don’t tell your doctor.',
				reports: { adaeze: 'harmful', tomas: 'medical_misinfo' },
			},
		],
	},
	{
		spaceName: 'Work and study',
		author: 'wen',
		anonymous: true,
		ageHours: 3.2,
		body: 'How did you ask for changes at work? The lights above my desk set me off by lunchtime, and I don’t know how to bring it up.',
		followedBy: ['year'],
		replies: [
			{
				author: 'moderator',
				ageHours: 2,
				body: 'I asked for one small thing first, in writing: a desk away from the strip lights. That made the rest easier.',
				savedBy: ['year'],
			},
			{
				author: 'jonas',
				ageHours: 0.7,
				body: 'Bringing my one-page summary helped my manager see how often it happens.',
			},
		],
	},
	{
		spaceName: 'Work and study',
		author: 'priya',
		ageHours: 200,
		body: 'My university now lets me sit exams in a dim room, with breaks. I put off asking for two years and it took one form.',
		replies: [{ author: 'tomas', ageHours: 190, body: 'I did not know that was possible.' }],
	},
	{
		spaceName: 'Family and friends',
		author: 'jonas',
		ageHours: 75,
		body: 'How do you explain attack days to a five-year-old? Mine thinks she has done something wrong when I close the door.',
		replies: [
			{
				author: 'adaeze',
				ageHours: 70,
				body: 'We call it a storm in my head: nobody caused it, and it always passes. My son’s job is to bring the cold pack, and he is very proud of it.',
			},
		],
	},
	{
		spaceName: 'Hormones and cycles',
		author: 'priya',
		anonymous: true,
		ageHours: 150,
		body: 'After four months of logging I can see that most of my worst attacks start just before my period. It is oddly comforting that I was not imagining it.',
		replies: [
			{
				author: 'year',
				ageHours: 140,
				body: 'Same here. I showed my doctor the dates, and it was the most useful appointment I have had.',
			},
		],
	},
];
