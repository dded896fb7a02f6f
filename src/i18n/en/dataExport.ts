export const dataExport = {
  title: 'Export my data',
  message: 'One ZIP with your records as JSON and CSV, and your photos',
  preparing: 'Preparing your export…',
  errors: {
    export_failed:
      "The export didn't finish. Check your connection and free space, then try again.",
  },
};
