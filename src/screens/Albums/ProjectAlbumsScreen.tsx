import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { Screen } from '../../components/Screen';
import { showErrorToast } from '../../components/toasts';
import { buildUpdate } from '../../domain/edits/mutations';
import { isCouple } from '../../domain/project/permissions';
import { photoAudienceSchema } from '../../domain/project/project';
import { AlbumList } from '../../features/albums/AlbumList';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { useSaveEdit } from '../../store/projectHooks';

export const ProjectAlbumsScreen = createProjectScreen(ProjectAlbums);

function ProjectAlbums({ project, member }: ProjectScreenProps<'ProjectAlbums'>): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(project.id);

  const audienceField = (
    <>
      <SyncBanner />
      <SelectField
        label={t('albums.audience')}
        hint={t('albums.projectAudienceHint')}
        options={photoAudienceSchema.options.map(value => ({
          value,
          label: t(`audience.${value}`),
        }))}
        value={project.photoAudience}
        onChange={photoAudience =>
          saveEdit(buildUpdate('projects', project, { photoAudience })).catch(showErrorToast)
        }
      />
    </>
  );
  return (
    <Screen title={t('albums.title')}>
      <AlbumList
        ownerType="project"
        ownerId={project.id}
        header={isCouple(member) && audienceField}
      />
    </Screen>
  );
}
