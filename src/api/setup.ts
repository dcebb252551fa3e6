import type {
  ChecklistTemplate,
  Company,
  Invite,
  InviteInput,
  OdometersReply,
  PeopleReply,
  PersonChange,
  Profile,
  Site,
  SiteInput,
  TemplateInput,
  Vehicle,
  VehicleInput,
  WorkRule,
} from '@dayhaul/core';
import type {AxiosRequestConfig} from 'axios';
import {api} from './api';

/** The lists that come with the profile. Each name is also its route. */
export type CompanyList = 'vehicles' | 'templates' | 'sites';

/** The app makes a new thing's id, so saving again after a lost answer makes no twin. */
type WithId<Input> = Input & {id: string};

/** With the values that its form was opened with, an edit undoes nobody else's. */
type Edit<Input> = Input & {base?: object};

function putInto(
  list: CompanyList,
): (thing: {id: string}) => AxiosRequestConfig {
  return ({id, ...data}) => ({method: 'PUT', url: `/${list}/${id}`, data});
}

export const {
  useChangePersonMutation,
  useDeleteFromListMutation,
  useOdometersQuery,
  usePeopleQuery,
  useRenameCompanyMutation,
  useSaveSiteMutation,
  useSaveTemplateMutation,
  useSaveVehicleMutation,
  useSaveWorkRuleMutation,
  useSendInviteMutation,
  useWithdrawInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    saveVehicle: build.mutation<Vehicle, WithId<Edit<VehicleInput>>>({
      query: putInto('vehicles'),
    }),
    saveTemplate: build.mutation<
      ChecklistTemplate,
      WithId<Edit<TemplateInput>>
    >({
      query: putInto('templates'),
    }),
    saveSite: build.mutation<Site, WithId<Edit<SiteInput>>>({
      query: putInto('sites'),
    }),
    deleteFromList: build.mutation<unknown, WithId<{list: CompanyList}>>({
      query: ({list, id}) => ({method: 'DELETE', url: `/${list}/${id}`}),
    }),
    saveWorkRule: build.mutation<WorkRule, Edit<WorkRule>>({
      query: data => ({method: 'PUT', url: '/work-rule', data}),
    }),
    odometers: build.query<OdometersReply, void>({
      query: () => ({url: '/odometers'}),
      providesTags: ['History'],
    }),
    people: build.query<PeopleReply, void>({
      query: () => ({url: '/people'}),
      providesTags: ['People'],
    }),
    sendInvite: build.mutation<Invite, InviteInput & {id?: string}>({
      query: ({id, ...data}) =>
        id
          ? {method: 'PUT', url: `/invites/${id}`, data}
          : {method: 'POST', url: '/invites', data},
      invalidatesTags: ['People'],
    }),
    withdrawInvite: build.mutation<unknown, string>({
      query: id => ({method: 'DELETE', url: `/invites/${id}`}),
      invalidatesTags: ['People'],
    }),
    renameCompany: build.mutation<Company, {name: string}>({
      query: data => ({method: 'PATCH', url: '/company', data}),
    }),
    changePerson: build.mutation<Profile, WithId<PersonChange>>({
      query: ({id, ...data}) => ({method: 'PATCH', url: `/users/${id}`, data}),
      invalidatesTags: ['People', 'Board'],
    }),
  }),
});
