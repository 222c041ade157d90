// Jest resolves every `.css` import to this empty module.
export {};
