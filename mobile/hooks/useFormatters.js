import i18next from 'i18next';
import { useServices } from '@/context/ServicesContext';
import { createFormatters } from '@/lib/formatters';

const formattersByServices = new WeakMap();

/** Returns the formatters of the device's locale; see `createFormatters`. */
export function useFormatters() {
	const services = useServices();
	if (!formattersByServices.has(services)) {
		formattersByServices.set(
			services,
			createFormatters(services.getLocale(), i18next.t, services.clock),
		);
	}
	return formattersByServices.get(services);
}
