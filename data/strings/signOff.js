export default {
  defaultAcknowledgement:
    'I have seen the work and the photos recorded for this job, and I agree that they show its condition before and after.',
};
