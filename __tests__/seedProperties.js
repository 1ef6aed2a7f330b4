// Property tests draw the same cases on every run. Set FC_SEED to explore others.
require("fast-check").configureGlobal({ seed: Number(process.env.FC_SEED ?? 2027) });
