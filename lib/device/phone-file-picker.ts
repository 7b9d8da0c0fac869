import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker } from './file-picker';
import type { LocalFile } from './file-storage';

function describeFile(uri: string, name?: string | null, contentType?: string): LocalFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    contentType: contentType ?? file.type,
    byteCount: file.size,
  };
}

function listPickedFiles({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map((asset) =>
    // An exported video is MP4, while its fileName keeps the original's extension.
    describeFile(asset.uri, asset.type === 'video' ? undefined : asset.fileName, asset.mimeType),
  );
}

export const phoneFilePicker: FilePicker = {
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    return listPickedFiles(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async pickFromLibrary({ includesVideos, maxCount }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: includesVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      // An iPhone records HEVC in QuickTime, which WhatsApp refuses.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
    });
    return listPickedFiles(result);
  },

  async pickDocument(contentTypes) {
    const { assets } = await getDocumentAsync({ type: contentTypes ?? '*/*' });
    return (assets ?? []).map((asset) => describeFile(asset.uri, asset.name, asset.mimeType));
  },
};
