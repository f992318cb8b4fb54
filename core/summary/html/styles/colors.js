export const COLORS = { text: '#1b1f1c', muted: '#555a56', accent: '#2f6140', border: '#cfd3d0' };
