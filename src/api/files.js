import {baseApi, toQueryResult} from './baseApi';

const filesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    downloadFile: build.mutation({
      queryFn: (request, {extra}) =>
        toQueryResult(extra.fileTransfers.downloadFile(request)),
    }),
  }),
});

export const {useDownloadFileMutation} = filesApi;
