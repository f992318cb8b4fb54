module.exports = {
	dialect: 'sqlite',
	driver: 'expo',
	casing: 'snake_case',
	schema: './database/tables.js',
	out: './database/migrations',
};
