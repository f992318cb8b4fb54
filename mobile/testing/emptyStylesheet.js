// Jest does not run Tailwind, so stylesheet imports resolve to this empty module.
