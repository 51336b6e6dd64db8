import {baseApi, toQueryResult} from './baseApi';

export const {useDownloadFileMutation} = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadFile: build.mutation({
      queryFn: (request, {extra}) =>
        toQueryResult(extra.fileTransfers.downloadFile(request)),
    }),
  }),
});
