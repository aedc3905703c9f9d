// Jest compiles no CSS, so every stylesheet import resolves to this empty module.
export {};
