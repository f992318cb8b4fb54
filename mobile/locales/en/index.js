import {
	CHIP_LABELS,
	DISABILITY_LABELS,
	DRUG_CLASS_LABELS,
	HELPED_LABELS,
	OUTCOME_LABELS,
} from '@fernshade/core/catalogs';
import account from './account.json';
import attacks from './attacks.json';
import auth from './auth.json';
import checkIns from './checkIns.json';
import common from './common.json';
import community from './community.json';
import cycle from './cycle.json';
import earlySigns from './earlySigns.json';
import history from './history.json';
import home from './home.json';
import inbox from './inbox.json';
import medications from './medications.json';
import moderation from './moderation.json';
import onboarding from './onboarding.json';
import patterns from './patterns.json';
import pressure from './pressure.json';
import settings from './settings.json';
import summary from './summary.json';
import transfer from './transfer.json';
import validation from './validation.json';

const catalog = {
	chips: CHIP_LABELS,
	disability: DISABILITY_LABELS,
	drugClasses: DRUG_CLASS_LABELS,
	helped: HELPED_LABELS,
	outcomes: OUTCOME_LABELS,
};

export default {
	catalog,
	account,
	attacks,
	auth,
	checkIns,
	common,
	community,
	cycle,
	earlySigns,
	history,
	home,
	inbox,
	medications,
	moderation,
	onboarding,
	patterns,
	pressure,
	settings,
	summary,
	transfer,
	validation,
};
